import type { AccessibilityInfo, AppState, Linking } from 'react-native';
import type HapticFeedback from 'react-native-haptic-feedback';
import type Share from 'react-native-share';
import type {
  Haptics,
  Lifecycle,
  Links,
  ScreenReader,
  ShareSheet,
} from '../device';

export function createPhoneLifecycle(
  appState: Pick<typeof AppState, 'addEventListener'>,
): Lifecycle {
  return {
    subscribeToForeground(listener) {
      const subscription = appState.addEventListener('change', status => {
        if (status === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}

export function createPhoneHaptics(
  hapticFeedback: Pick<typeof HapticFeedback, 'trigger'>,
): Haptics {
  return { playSuccess: () => hapticFeedback.trigger('notificationSuccess') };
}

export function createPhoneScreenReader(
  accessibilityInfo: Pick<typeof AccessibilityInfo, 'sendAccessibilityEvent'>,
): ScreenReader {
  return {
    focusView: view => accessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}

export function createPhoneShareSheet(
  share: Pick<typeof Share, 'open'>,
): ShareSheet {
  return {
    async shareText(message) {
      await share.open({ message, failOnCancel: false });
    },
  };
}

export function createPhoneLinks(
  linking: Pick<
    typeof Linking,
    'openURL' | 'openSettings' | 'addEventListener'
  >,
): Links {
  return {
    openUrl: url => linking.openURL(url),
    openAppSettings: () => linking.openSettings(),
    subscribeToDeepLinks(listener) {
      const subscription = linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
