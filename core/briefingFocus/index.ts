import { rankTopics } from '../answers';
import { FOCUS_PRESETS, type BriefingSection, type FocusPreset } from '../briefing';
import { composeBriefing, type BriefingContent } from '../briefingContent';
import { listLogFacts, type FactKind, type LogContext } from '../logFacts';
import { findRedFlags, getUrgentAdvice } from '../safety';
import { normalizeForSearch } from '../text';
import { CARE_ADVICE } from './careAdvice';
import { DEVELOPMENT_ADVICE } from './developmentAdvice';

type FocusText = Omit<BriefingSection, 'type'>;

const PRESET_ADVICE = { ...CARE_ADVICE, ...DEVELOPMENT_ADVICE };

const PRESET_FACT_KINDS: Record<FocusPreset['code'], FactKind[]> = {
  sleep: ['sleep', 'wakeWindow'],
  feeding: ['feeds', 'food', 'allergy'],
  movement: ['milestone'],
  talking: ['milestone'],
  feelings: ['sleep', 'tooth', 'vaccine'],
  wellbeing: ['nightWakings'],
};

function listEvidence(context: LogContext, kinds: FactKind[]): string[] {
  return listLogFacts(context)
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ text }) => text);
}

function findUrgentText(focus: string, { ageDays, language }: LogContext): FocusText | null {
  const [redFlag] = findRedFlags(focus, ageDays);
  if (!redFlag) return null;
  const { title, advice } = getUrgentAdvice(redFlag, language);
  return { title, paragraphs: [advice] };
}

function findPresetText(focus: string, context: LogContext): FocusText | null {
  const { correctedAgeMonths, language } = context;
  const preset = FOCUS_PRESETS.find(({ label }) =>
    Object.values(label).map(normalizeForSearch).includes(normalizeForSearch(focus)),
  );
  if (!preset) return null;
  const reachedAdvice = PRESET_ADVICE[preset.code].filter(
    ({ fromMonths }) => fromMonths <= correctedAgeMonths,
  );
  return {
    title: preset.label[language],
    paragraphs: reachedAdvice.slice(-1).map(({ text }) => text[language]),
    evidence: listEvidence(context, PRESET_FACT_KINDS[preset.code]),
  };
}

function findTopicText(focus: string, context: LogContext): FocusText | null {
  const [topic] = rankTopics(focus, context, listLogFacts(context));
  if (!topic) return null;
  const { title, explanation, tips, doctorAdvice } = topic[context.language];
  return {
    title,
    paragraphs: [explanation, tips.join(' '), doctorAdvice],
    evidence: listEvidence(context, topic.facts),
  };
}

/** Composes a briefing that opens with a section on `focus`; null if `focus` is not understood. */
export function composePersonalisedBriefing(
  context: LogContext,
  focus: string,
): BriefingContent | null {
  const focusText =
    findUrgentText(focus, context) ??
    findPresetText(focus, context) ??
    findTopicText(focus, context);
  if (!focusText) return null;
  const { headline, sections } = composeBriefing(context);
  return {
    headline: `${focusText.title} · ${headline}`,
    sections: [{ type: 'focus', ...focusText }, ...sections],
  };
}
