import { PlanEffects } from '@/components/account/PlanEffects';
import { BriefingEffects } from '@/components/briefing/BriefingEffects';
import { CompanionEffects } from '@/components/companion/CompanionEffects';
import { HealthEffects } from '@/components/health/HealthEffects';
import { PhotoUploadEffects } from '@/components/photos/PhotoUploadEffects';
import { useServerConnection } from '@/hooks/useServerConnection';

/** Background work that lasts as long as the signed-in session. It renders nothing. */
export function AccountEffects() {
  useServerConnection();
  return (
    <>
      <PlanEffects />
      <HealthEffects />
      <BriefingEffects />
      <PhotoUploadEffects />
      <CompanionEffects />
    </>
  );
}
