import type { ShareSheet } from '../platform/ShareSheet';
import { toFileUrl } from './fileUrl';

export const shareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    // A default import would be evaluated at launch.
    const { default: Share } = await import('react-native-share');
    const { success } = await Share.open({ url: toFileUrl(path), type: mimeType, failOnCancel: false });
    return success ? 'completed' : 'cancelled';
  },
};
