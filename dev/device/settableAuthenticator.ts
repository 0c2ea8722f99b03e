import type { AuthenticationPrompt, AuthenticationResult, Authenticator } from 'src/types/device';

type AuthenticationMethod = 'biometrics' | 'passcode';

type PromptHandler = (
  method: AuthenticationMethod,
  prompt: AuthenticationPrompt,
) => Promise<AuthenticationResult>;

export interface SettableAuthenticator extends Authenticator {
  /** The method of each prompt shown, oldest first. */
  prompts: AuthenticationMethod[];
  isCoverEnabled: boolean;
  /** False is a phone with no passcode: every prompt resolves to `unavailable`. */
  setAvailable(isAvailable: boolean): void;
  /** Answers every later prompt with `result`. */
  setResult(result: AuthenticationResult): void;
}

export function createSettableAuthenticator(
  answerPrompt: PromptHandler = async () => 'success',
): SettableAuthenticator {
  let isAvailable = true;
  const showPrompt: PromptHandler = async (method, prompt) => {
    if (!isAvailable) {
      return 'unavailable';
    }
    authenticator.prompts.push(method);
    return answerPrompt(method, prompt);
  };
  const authenticator: SettableAuthenticator = {
    prompts: [],
    isCoverEnabled: false,
    isAvailable: async () => isAvailable,
    async enrollBiometrics() {},
    authenticate: prompt => showPrompt('biometrics', prompt),
    authenticateWithPasscode: prompt => showPrompt('passcode', prompt),
    setCoverEnabled(isEnabled) {
      authenticator.isCoverEnabled = isEnabled;
    },
    setAvailable(value) {
      isAvailable = value;
    },
    setResult(result) {
      answerPrompt = async () => result;
    },
  };
  return authenticator;
}
