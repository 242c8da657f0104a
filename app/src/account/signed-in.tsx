import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { i18n } from '../i18n/i18n';
import { Navigator } from '../navigation/navigator';
import { useReminders } from '../review/use-reminders';
import { warmUpFormulas } from '../rich-text/rich-text';
import { useUnreadableAlert } from '../runs/use-unreadable-alert';
import type { Account } from './account';
import { AccountContext, SignOutContext } from './use-account';
import { useKeepInStep } from './use-keep-in-step';
import { useSettings } from './use-me';

/** Long enough for Home to be drawn before MathJax takes the thread. */
const WARM_UP_AFTER_MS = 1500;

export function SignedIn({ account, signOut }: { account: Account; signOut(): Promise<void> }): ReactElement {
  return (
    <AccountContext value={account}>
      <SignOutContext value={signOut}>
        <QueryClientProvider client={account.queries}>
          <Upkeep />
          <Navigator />
        </QueryClientProvider>
      </SignOutContext>
    </AccountContext>
  );
}

/** Work that goes on whichever screen is open. It draws nothing, so its updates redraw no screen. */
function Upkeep(): null {
  const { displayLanguage } = useSettings();
  useLayoutEffect(() => void i18n.changeLanguage(displayLanguage), [displayLanguage]);
  useKeepInStep();
  useReminders();
  useUnreadableAlert();

  useEffect(() => {
    const timer = setTimeout(warmUpFormulas, WARM_UP_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return null;
}
