import type { Briefing, BriefingSection } from '../briefing';
import { listFeedingFacts, listSleepFacts, type LogContext } from '../logFacts';
import { createLogSection, findSignalPassage } from './logSections';
import { createMilestoneSection } from './milestoneSection';
import type { Passage } from './passage';
import { selectActivity } from './selectActivity';
import { selectStage } from './selectStage';

export type BriefingContent = Pick<Briefing, 'headline' | 'sections'>;

export function composeBriefing(context: LogContext): BriefingContent {
  const { baby, today, correctedAgeMonths, language } = context;
  const toSection = (type: BriefingSection['type'], { title, text }: Passage): BriefingSection => ({
    type,
    title: title[language],
    paragraphs: [text[language]],
  });
  const stage = toSection('stage', selectStage(baby, today));
  const activity = toSection('activity', selectActivity(correctedAgeMonths, today));
  const sleepFacts = listSleepFacts(context);
  // The time of the last stool is outdated within hours, and a briefing is read all day.
  const feedingFacts = listFeedingFacts(context).filter(({ kind }) => kind !== 'stool');
  const signalPassage = findSignalPassage([...feedingFacts, ...sleepFacts]);
  return {
    headline: `${signalPassage?.title[language] ?? stage.title} · ${activity.title}`,
    sections: [
      stage,
      createMilestoneSection(context),
      activity,
      createLogSection('sleep', sleepFacts, language),
      createLogSection('feeding', feedingFacts, language),
    ],
  };
}

export function formatBriefingText({ sections }: BriefingContent): string {
  return sections
    .map(({ title, paragraphs, evidence = [] }) => [title, ...paragraphs, ...evidence].join('\n'))
    .join('\n\n');
}
