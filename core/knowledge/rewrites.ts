import { compilePhrases, removeAsserted, removeUnasserted } from '../phrases';
import { readTemperatures } from '../safety';
import type { Language } from '../text';

/** Numbers and stop words are not indexed, so a time is replaced by its part of the day. */
const CLOCK_TIME_REWRITES: [RegExp, string][] = [
  [
    compilePhrases(
      '[4-6]([. ]\\d\\d)? am, (at|from|about|around|by) ([45][. ]\\d\\d|half (four|five|4|5))',
    ),
    'early morning',
  ],
  [compilePhrases('(12|[1-3])([. ]\\d\\d)? am, 1[01]([. ]\\d\\d)? pm'), 'night'],
  [compilePhrases('(in|during) the day, by day'), 'daytime'],
  [compilePhrases('gun (icinde|boyunca)'), 'gunduz'],
  [compilePhrases('[5-9]([. ]\\d\\d)? pm'), 'evening'],
  [
    compilePhrases(
      '(sabah\\w*|gune|her gun) (saat |karsi )?([4-6]([. ]\\d\\d)?|dort\\w*|bes\\w*|alti\\w*), (dort|bes) bucu\\w*',
    ),
    'sabah erken',
  ],
];

/** Symptoms that parents rule out, as in "no fever". "Not sleeping" is a complaint, so it stays. */
const SYMPTOMS =
  compilePhrases(`fever*, temperature, temp, rash*, vomit*, diarrhea, cough*, cold, pain, teething, ill, sick, hungry, constipat*, reflux, colic, gas,
  blood, smell, redness, swelling, upset, runny nose, ates*, dokuntu*, kusma*, ishal*, oksuru(k|g)*, agri*, hasta, ac, kabiz*, reflu*, kolik, gazi, kan, koku, kizariklik, sislik`);

/** What is going well, which parents add as background. */
const REASSURANCES =
  compilePhrases(`(eat|feed|drink|sleep|grow|play)(s|ing)? (really |very )?(well|fine|normally|great|ok), (and|is|shes|hes) gaining (weight|well), otherwise (fine|well|happy|healthy),
  weight is (fine|good|ok), plenty of wet \\w+, (kilosu|istahi|emmesi|beslenmesi|gelisimi|uykusu) (da |de |gayet )?(iyi|normal|yerinde|artiyor), keyfi (yerinde|iyi), karni tok, alti temiz`);

export function replaceClockTimes(message: string): string {
  return CLOCK_TIME_REWRITES.reduce(
    (text, [pattern, words]) => text.replace(pattern, words),
    message,
  );
}

/** Reduces a normalized question to what it complains about. */
export function extractComplaint(message: string, language: Language): string {
  const complaint = removeAsserted(removeUnasserted(message, SYMPTOMS), REASSURANCES);
  const feverWord = { en: 'fever', tr: 'ates' }[language];
  return readTemperatures(message).length > 0 ? `${feverWord} ${complaint}` : complaint;
}
