import common from './common.json';
import dates from './dates.json';
import tabs from './tabs.json';
import today from './today.json';
import limbs from './limbs.json';
import picker from './picker.json';
import onboarding from './onboarding.json';
import settings from './settings.json';
import recovery from './recovery.json';
import muhurat from './muhurat.json';
import sky from './sky.json';
import festivals from './festivals.json';
import eclipses from './eclipses.json';
import temples from './temples.json';
import library from './library.json';
import reader from './reader.json';
import sadhana from './sadhana.json';
import sankalp from './sankalp.json';
import account from './account.json';
import reminders from './reminders.json';
import errors from './errors.json';

export default {
  common,
  dates,
  tabs,
  today,
  limbs,
  picker,
  onboarding,
  settings,
  recovery,
  muhurat,
  sky,
  festivals,
  eclipses,
  temples,
  library,
  reader,
  sadhana,
  sankalp,
  account,
  reminders,
  errors,
};
