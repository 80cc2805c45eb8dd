import { AccessibilityInfo } from 'react-native';

/** Speaks `message` through VoiceOver or TalkBack, after the current speech. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
