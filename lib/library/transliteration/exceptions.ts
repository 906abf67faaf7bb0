/**
 * Words of the spoken languages that the rules would misspell: familiar spellings first, then compounds,
 * whose joins the rules cannot see. Sanskrit is spelled by rule alone.
 */
export const EXCEPTIONS: Record<string, string | undefined> = {
  जय: 'jai',
  में: 'mein',
  मैंने: 'maine',
  दुःख: 'dukh',

  श्रीगुरु: 'Shri Guru',
  श्रीरघुबीर: 'Shri Raghubir',
  पवनसुत: 'Pavansut',
  पवनतनय: 'Pavantanay',
};
