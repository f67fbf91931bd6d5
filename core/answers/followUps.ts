import { compilePhrases, isMentioned } from '../phrases';

export type FollowUp = 'tips' | 'doctor' | 'explanation' | 'causes' | 'thanks' | 'greeting';

const FILLER =
  compilePhrases(`ok, okay, so, and, but, then, please, now, it, this, that, about, for, a, the, him, her, really, very, much, lot,
  peki, tamam, ya, ama, bu, bunun, icin, durumda, simdi, lutfen, acaba, sizce, cok, yani, hemen`);

/** A follow-up has no subject of its own: apart from filler, the message is one of these. */
const FOLLOW_UP_PATTERNS: [FollowUp, RegExp][] = [
  [
    'tips',
    compilePhrases(`what (else )?(can|should|do) (i|we) (do|try), what (else )?helps, how (can|do) (i|we) (help|fix|stop), any (other |more )?(tips|advice|ideas),
    (baska )?ne(ler)? (yap|dene|oner)\\w+, ne iyi gelir, nasil gecer`),
  ],
  [
    'doctor',
    compilePhrases(`(when )?(should|do) (i|we) (need to )?(worry|be worried|go|(call|see|go to) (a |the )?(doctor|gp|hospital)), is (it|this|that) (serious|dangerous|urgent),
    can (it|this|we) wait( (until|till) (the )?\\w+)?, (ne zaman )?(doktor|hastane|acil)\\w* (git|gid|gotur|ara)\\w+( (gerek\\w+|sart))?( m[iu]\\w*)?, (ciddi|tehlikeli|acil) mi, endiselen\\w+ mi\\w*,
    ((sabah|yarin)\\w* (kadar )?)?bekle\\w+( olur)? m[iu]\\w*`),
  ],
  [
    'causes',
    compilePhrases(
      'what else (could|can|might) (it|this) be, (any )?other (causes|reasons), baska (ne|neden|sebebi) (olabilir|var)( mi)?',
    ),
  ],
  [
    'explanation',
    compilePhrases(`why( does (it|this|that) happen)?, is (it|this|that) normal, how long (will|does) (it|this|that) (last|take|go on), when (will|does) (it|this|that) (stop|end|pass|get better), tell me more,
    neden( olur| oluyor)?, niye, normal mi, ne kadar sure\\w+, ne zaman (gecer|biter|duzelir)`),
  ],
  ['thanks', compilePhrases('thanks, thank you, tesekkur\\w*( ederim)?, sag ?ol\\w*')],
  [
    'greeting',
    compilePhrases(
      'hi, hello, hey, good (morning|evening), what can you do, merhaba\\w*, selam\\w*, gunaydin, iyi (aksamlar|gunler|geceler), neler yapabilirsin\\w*',
    ),
  ],
];

const CONTINUATION_OPENING = compilePhrases(
  '^(and|also|but|what about|what if|yes|no|peki|ya|ayrica|bir de|ama|evet|hayir)',
);

export function detectFollowUp(message: string): FollowUp | null {
  const isWholeMessage = (pattern: RegExp) =>
    isMentioned(message, pattern) && !/\w/.test(message.replace(pattern, '').replace(FILLER, ''));
  return FOLLOW_UP_PATTERNS.find(([, pattern]) => isWholeMessage(pattern))?.[0] ?? null;
}

/** Whether the normalized `message` depends on the one before it. */
export function isContinuation(message: string): boolean {
  return detectFollowUp(message) !== null || isMentioned(message, CONTINUATION_OPENING);
}
