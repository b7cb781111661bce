import { useApplication } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { ErrorNotice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { StatusView } from '../common/status-view.js';
import { GlassButton } from '../glass/glass-button.js';
import { useBiometricMethod } from '../security/use-biometric-method.js';

export function OfferBiometricsScreen() {
  const { security } = useApplication();
  const method = useBiometricMethod();
  const enabling = useAction(async () => {
    await security.enableBiometrics();
    security.finishOnboarding();
  });
  const skipping = useAction(security.finishOnboarding);

  return (
    <Screen
      leading="none"
      footer={
        <>
          <ErrorNotice error={enabling.error} />
          {method && (
            <GlassButton
              label={`Use ${method.name}`}
              isBusy={enabling.isPending}
              onPress={enabling.run}
            />
          )}
          <GlassButton variant="plain" label="Not now" onPress={skipping.run} />
        </>
      }
    >
      {method && (
        <StatusView
          icon={method.icon}
          title={`Unlock with ${method.name}?`}
          message="It opens Holdfast faster. Sending still asks for your PIN."
        />
      )}
    </Screen>
  );
}
