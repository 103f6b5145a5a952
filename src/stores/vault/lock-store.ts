import type { AppStateStatus, PlatformOSType } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import type {
  AuthenticationPrompt,
  AuthenticationResult,
  BiometricService,
} from '../../services/device/vault/biometrics';
import { logError } from '../../utils/log-error';

/** The app cannot tell its own camera from an app opened after it, so the exemption expires. */
export const SYSTEM_UI_TIMEOUT_MS = 120_000;

interface LockState {
  /** Whether the resident has authenticated since the app was last in the background. */
  isUnlocked: boolean;
  /** Incremented on each return to the foreground that requires authentication. */
  resumeCount: number;
  lock(): void;
  /** Concurrent calls share one prompt. */
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  /** Runs `task`, which opens a picker or prompt that Android reports as the background. */
  runSystemUi<Result>(task: () => Promise<Result>): Promise<Result>;
  handleAppStateChange(appState: AppStateStatus): void;
}

export type LockStore = StoreApi<LockState>;

/** On iOS, pickers and prompts leave the app in the foreground, so no background is exempt. */
export function createLockStore(biometrics: BiometricService, platform: PlatformOSType): LockStore {
  let systemUiCount = 0;
  let background: { startTime: number; isExempt: boolean } | null = null;
  let pendingAuthentication: Promise<AuthenticationResult> | null = null;

  async function runSystemUi<Result>(task: () => Promise<Result>): Promise<Result> {
    systemUiCount += 1;
    try {
      return await task();
    } finally {
      systemUiCount -= 1;
    }
  }

  return createStore<LockState>((setState) => {
    async function showPrompt(prompt: AuthenticationPrompt): Promise<AuthenticationResult> {
      try {
        const result = await runSystemUi(() => biometrics.authenticate(prompt));
        if (result === 'succeeded') {
          background = null;
          setState({ isUnlocked: true });
        }
        return result;
      } catch (error) {
        logError(error);
        return 'failed';
      } finally {
        pendingAuthentication = null;
      }
    }

    function handleBackground(): void {
      const isExempt = platform === 'android' && systemUiCount > 0;
      background = { startTime: Date.now(), isExempt };
      if (!isExempt) setState({ isUnlocked: false });
    }

    function handleForeground(): void {
      if (!background) return;
      const hasTimedOut = Date.now() - background.startTime > SYSTEM_UI_TIMEOUT_MS;
      if (!background.isExempt || hasTimedOut) {
        setState(({ resumeCount }) => ({ isUnlocked: false, resumeCount: resumeCount + 1 }));
      }
      background = null;
    }

    return {
      isUnlocked: false,
      resumeCount: 0,
      lock: () => setState({ isUnlocked: false }),
      authenticate: (prompt) => (pendingAuthentication ??= showPrompt(prompt)),
      runSystemUi,
      handleAppStateChange(appState) {
        if (appState === 'background') handleBackground();
        if (appState === 'active') handleForeground();
      },
    };
  });
}
