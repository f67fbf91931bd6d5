import { writeFileSync } from 'node:fs';
import type { WeightTable } from '@aydede/core/wordWeights';
import { fitTopicWeights } from '../guidance/topicWeights';
import { fitUrgencyWeights } from '../guidance/urgencyWeights';

function writeTable(pathInCore: string, table: WeightTable): void {
  writeFileSync(new URL(`../../core/${pathInCore}`, import.meta.url), `${JSON.stringify(table)}\n`);
  console.log(`core/${pathInCore}: ${Object.keys(table.weights).length} features`);
}

writeTable('safety/wordScore/urgencyWeights.json', fitUrgencyWeights());
writeTable('knowledge/topicWeights.json', fitTopicWeights());
