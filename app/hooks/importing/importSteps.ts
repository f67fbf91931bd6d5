import type { ImportChild, ImportContents, Question, RefusedFile } from '@aydede/core/importing';
import type { PlannedAssignment, TargetBaby } from '@/data/importing/planImport';

export type ImportTask = 'reading' | 'comparing' | 'saving' | 'undoing';

export interface ImportPreview {
  contents: ImportContents;
  assignments: PlannedAssignment[];
}

export interface QuestionPrompt {
  question: Question;
  onAnswer(answer: string): void;
}

export interface BabyPrompt {
  child: ImportChild;
  /** The account's babies and those that this import is about to create. */
  babies: TargetBaby[];
  onChoose(baby: TargetBaby): void;
}

export type ImportStep =
  | { name: 'start'; refusedFiles?: RefusedFile[] }
  | { name: 'progress'; task: ImportTask; percent: number }
  | ({ name: 'question' } & QuestionPrompt)
  | ({ name: 'baby'; promptId: string } & BabyPrompt)
  | { name: 'preview'; preview: ImportPreview }
  | { name: 'done'; recordCount: number };
