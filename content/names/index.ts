import type { NameTable } from '@/lib/wording/names';
import en from './en.json';
import hi from './hi.json';

/** The interface languages' names are always loaded. */
export const BUNDLED_NAMES = { en, hi };

const ON_DEMAND: Record<string, () => Promise<{ default: NameTable }>> = {
  as: () => import('./as.json'),
  bn: () => import('./bn.json'),
  brx: () => import('./brx.json'),
  doi: () => import('./doi.json'),
  gu: () => import('./gu.json'),
  kn: () => import('./kn.json'),
  ks: () => import('./ks.json'),
  kok: () => import('./kok.json'),
  mai: () => import('./mai.json'),
  ml: () => import('./ml.json'),
  mni: () => import('./mni.json'),
  mr: () => import('./mr.json'),
  ne: () => import('./ne.json'),
  or: () => import('./or.json'),
  pa: () => import('./pa.json'),
  sa: () => import('./sa.json'),
  sat: () => import('./sat.json'),
  sd: () => import('./sd.json'),
  ta: () => import('./ta.json'),
  te: () => import('./te.json'),
  ur: () => import('./ur.json'),
};

/** Each content language, named in its own script. */
export const CONTENT_LANGUAGES = [
  { code: 'en', name: 'English' },
  { code: 'hi', name: 'हिन्दी' },
  { code: 'as', name: 'অসমীয়া' },
  { code: 'bn', name: 'বাংলা' },
  { code: 'brx', name: 'बड़ो' },
  { code: 'doi', name: 'डोगरी' },
  { code: 'gu', name: 'ગુજરાતી' },
  { code: 'kn', name: 'ಕನ್ನಡ' },
  { code: 'ks', name: 'کٲشُر' },
  { code: 'kok', name: 'कोंकणी' },
  { code: 'mai', name: 'मैथिली' },
  { code: 'ml', name: 'മലയാളം' },
  { code: 'mni', name: 'ꯃꯤꯇꯩꯂꯣꯟ' },
  { code: 'mr', name: 'मराठी' },
  { code: 'ne', name: 'नेपाली' },
  { code: 'or', name: 'ଓଡ଼ିଆ' },
  { code: 'pa', name: 'ਪੰਜਾਬੀ' },
  { code: 'sa', name: 'संस्कृतम्' },
  { code: 'sat', name: 'ᱥᱟᱱᱛᱟᱲᱤ' },
  { code: 'sd', name: 'سنڌي' },
  { code: 'ta', name: 'தமிழ்' },
  { code: 'te', name: 'తెలుగు' },
  { code: 'ur', name: 'اردو' },
];

/** Undefined for a language that has no table, such as one chosen in a later version of the app. */
export async function loadNameTable(language: string): Promise<NameTable | undefined> {
  if (language === 'en' || language === 'hi') return BUNDLED_NAMES[language];
  return (await ON_DEMAND[language]?.())?.default;
}
