export { TemplesScreen as default } from '@/components/temples/TemplesScreen';
