export { SadhanaScreen as default } from '@/components/sadhana/SadhanaScreen';
