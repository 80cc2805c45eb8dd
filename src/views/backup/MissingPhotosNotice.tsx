import type { ReactNode } from 'react';

import { Notice } from '../../component/feedback/Notice';
import { formatCount } from '../../utils/text/format';

export function MissingPhotosNotice({ count }: { count: number }): ReactNode {
  return (
    count > 0 && <Notice message={`Left out: ${formatCount(count, 'photo')} that Firn could not find on this phone.`} />
  );
}
