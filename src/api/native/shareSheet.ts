import Share from 'react-native-share';

import type { ShareSheet } from '../platform/ShareSheet';
import { toFileUrl } from './fileUrl';

export const shareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    const { success } = await Share.open({ url: toFileUrl(path), type: mimeType, failOnCancel: false });
    return success ? 'completed' : 'cancelled';
  },
};
