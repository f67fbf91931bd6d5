import { compilePhrases } from '../../phrases';
import type { RedFlagRule } from './rule';

/** The mother's own emergencies after birth. */
export const PARENT_ILLNESS_RULES: RedFlagRule[] = [
  {
    code: 'parentIllness',
    level: 'emergency',
    signs: [
      compilePhrases(`soak* ~ pads?, (im|i am) ~ bleeding (heavily|a lot|so much), heavy bleeding, (bled|bleeding) through my, bleeding ~ (heavier|getting worse), i (keep fainting|fainted|passed out), bayilacak gibiyim, (large|big|huge|passing) clots, (i have|ive got|im having) ~ (chest pain*|fever|temperature), my chest (hurts|is tight),
        i cant (breathe|catch my breath), (my (left |right )?(calf|leg)|one of my (legs|calves)) ~ (swollen|painful|bigger|hot|red), kanamam ~ (cok|artti|artiyor|durmuyor|fazla), (cok|asiri|yogun) kanamam, ped* ~ (doluyor|dolduruyorum), pihti*, nefes alamiyorum, nefesim (dar|daral*|yetmiyor|kesil*), gogsum sikis*,
        gogus agrim, (baldirim|bacagim) ~ (sis*|kalin*|kizar*|sicak), atesim (var|cikti|\\d+)`),
    ],
  },
  {
    code: 'parentIllness',
    level: 'emergency',
    signs: [
      compilePhrases(
        'headache, my head ~ (splitting|pounding|hurts|killing), bas agri*, basim ~ (agri|catl|zonkl)*',
      ),
    ],
    context: [
      compilePhrases(
        'vision, blurr*, flashing, bulanik*, isik* cak*, seeing (spots|stars|double), gozum* ~ (karar|ucus|isik)*, cift gor*',
      ),
    ],
  },
  {
    code: 'parentIllness',
    level: 'emergency',
    signs: [
      compilePhrases(`(every|an|this|per|one|half) hour, every \\d+ min*, faint, dizzy, lightheaded, flood*, gush*, size of, (big|large|bigger|larger) (as|than),
      saatte, saat basi, dakikada bir, basim donuyor, bayilacak, yetismiyor`),
    ],
    context: [compilePhrases('pads?, clots?, lochia, sanitary, ped, ped(i|ler)*, kanama*')],
    unless: compilePhrases('(breast|nursing|changing) pads?, gogus ped*'),
  },
];
