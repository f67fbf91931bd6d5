import type { EmergencyDetails } from '@aydede/core/emergency';
import { AllergyEditorScreen } from '@/screens/health/AllergyEditorScreen';
import { AppointmentEditorScreen } from '@/screens/health/AppointmentEditorScreen';
import { AppointmentsScreen } from '@/screens/health/AppointmentsScreen';
import { DoseEditorScreen } from '@/screens/health/DoseEditorScreen';
import { EmergencyCardEditorScreen } from '@/screens/health/EmergencyCardEditorScreen';
import { EmergencyCardScreen } from '@/screens/health/EmergencyCardScreen';
import { MedicationEditorScreen } from '@/screens/health/MedicationEditorScreen';
import { MedicinesScreen } from '@/screens/health/MedicinesScreen';
import { MilestonesScreen } from '@/screens/health/MilestonesScreen';
import { TeethScreen } from '@/screens/health/TeethScreen';
import { TemperatureEditorScreen } from '@/screens/health/TemperatureEditorScreen';
import { TemperaturesScreen } from '@/screens/health/TemperaturesScreen';
import { VaccineEditorScreen } from '@/screens/health/VaccineEditorScreen';
import { VaccinesScreen } from '@/screens/health/VaccinesScreen';
import type { RouteTable } from '../routeTypes';

/** Edits `recordId`, or adds a record if it is absent. */
type EditorParams = { recordId?: string };

export type HealthParamList = {
  Vaccines: undefined;
  VaccineEditor: EditorParams;
  Appointments: undefined;
  AppointmentEditor: EditorParams;
  Medicines: undefined;
  MedicationEditor: EditorParams;
  DoseEditor: EditorParams;
  AllergyEditor: EditorParams;
  Temperatures: undefined;
  TemperatureEditor: EditorParams;
  EmergencyCard: undefined;
  EmergencyCardEditor: { details: EmergencyDetails };
  Teeth: undefined;
  Milestones: undefined;
};

export const healthRoutes: RouteTable<HealthParamList> = {
  Vaccines: { scope: 'baby', getComponent: () => VaccinesScreen },
  VaccineEditor: { scope: 'baby', getComponent: () => VaccineEditorScreen },
  Appointments: { scope: 'baby', getComponent: () => AppointmentsScreen },
  AppointmentEditor: { scope: 'baby', getComponent: () => AppointmentEditorScreen },
  Medicines: { scope: 'baby', getComponent: () => MedicinesScreen },
  MedicationEditor: { scope: 'baby', getComponent: () => MedicationEditorScreen },
  DoseEditor: { scope: 'baby', getComponent: () => DoseEditorScreen },
  AllergyEditor: { scope: 'baby', getComponent: () => AllergyEditorScreen },
  Temperatures: { scope: 'baby', getComponent: () => TemperaturesScreen },
  TemperatureEditor: { scope: 'baby', getComponent: () => TemperatureEditorScreen },
  EmergencyCard: { scope: 'baby', getComponent: () => EmergencyCardScreen },
  EmergencyCardEditor: { scope: 'baby', getComponent: () => EmergencyCardEditorScreen },
  Teeth: { scope: 'baby', getComponent: () => TeethScreen },
  Milestones: { scope: 'baby', getComponent: () => MilestonesScreen },
};
