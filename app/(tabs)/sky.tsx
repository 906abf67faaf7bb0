export { SkyScreen as default } from '@/components/sky/SkyScreen';
