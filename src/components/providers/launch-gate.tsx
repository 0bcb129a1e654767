import { useEffect, useState, type PropsWithChildren } from 'react';
import { Alert } from 'react-native';
import type { Language } from '@/domain/language';
import { createTranslate } from '@/i18n/translate';
import type { LaunchDecision } from '@/platform/updates/launch-guard';

type LaunchGateProps = PropsWithChildren<{ decision: LaunchDecision; language: Language }>;

/** Renders `children` unless a rollback is reloading the app. */
export function LaunchGate({ decision, language, children }: LaunchGateProps) {
  const [hasReloadFailed, setHasReloadFailed] = useState(false);

  useEffect(() => {
    if (decision.action !== 'rollback') return;
    void decision.reloadResult.then(({ ok }) => {
      if (ok) return;
      setHasReloadFailed(true);
      // A native alert stays readable even if this release cannot render its screens.
      const t = createTranslate(language);
      Alert.alert(t('settings.update.rollbackTitle'), t('settings.update.rollbackMessage'));
    });
  }, [decision, language]);

  return decision.action === 'start' || hasReloadFailed ? children : null;
}
