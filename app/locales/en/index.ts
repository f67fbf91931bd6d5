import { account } from './account';
import { auth } from './auth';
import { babies } from './babies';
import { briefing } from './briefing';
import { care } from './care';
import { common } from './common';
import { community } from './community';
import { companion } from './companion';
import { foods } from './foods';
import { guidance } from './guidance';
import { health } from './health';
import { importing } from './importing';
import { market } from './market';
import { photos } from './photos';
import { plans } from './plans';
import { report } from './report';
import { safety } from './safety';
import { sharing } from './sharing';
import { sounds } from './sounds';
import { trends } from './trends';

export const en = {
  account,
  auth,
  babies,
  briefing,
  care,
  common,
  community,
  companion,
  foods,
  guidance,
  health,
  importing,
  market,
  photos,
  plans,
  report,
  safety,
  sharing,
  sounds,
  trends,
};
