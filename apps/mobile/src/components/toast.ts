import { messageOf } from '@planner/shared';
import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

export interface ToastAction {
  label: string;
  run(): unknown;
}

export interface Toast {
  message: string;
  type?: 'danger';
  action?: ToastAction;
}

function show(toast: Toast, duration: number): void {
  // A browser reads out an alert when it appears, but a phone has to be told to.
  AccessibilityInfo.announceForAccessibility(toast.message);
  showMessage({ ...toast, duration });
}

export const showToast = (message: string, action?: ToastAction) =>
  show({ message, action }, action ? 7000 : 3000);

export const showError = (error: unknown) =>
  show({ message: messageOf(error), type: 'danger' }, 6000);

/** Runs what a tap asked for, and tells the carer if it fails. It never rejects. */
export async function attempt(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    showError(error);
  }
}
