export * from './assistant';
export * from './explainer';
export * from './inquiry';
export { toCause } from './topicAnswers';
export { rankTopics } from './rankTopics';
