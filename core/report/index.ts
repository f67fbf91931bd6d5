export * from './fitSections';
export * from './html';
export * from './medicineUses';
export * from './report';
export * from './reportForm';
