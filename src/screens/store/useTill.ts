import { useState } from 'react';
import { useServices } from '../../context/hooks';
import { useStanding } from '../../context/purchases/hooks';
import type { Remark } from '../../context/purchases/shop';

/** Buy and Restore, with what there is to say about the last try. */
export function useTill() {
  const { shop, ownership } = useServices().purchases;
  const standing = useStanding();
  const [last, setLast] = useState<{ remark: Remark | null; standing: typeof standing }>();

  async function run(action: () => Promise<Remark | null>) {
    setLast(undefined);
    setLast({ remark: await action(), standing: ownership.standing() });
  }

  return {
    // A payment that turns up late takes "Purchase not completed" away with it.
    remark: last?.standing === standing ? last.remark : null,
    buy: () => void run(shop.buy),
    restore: () => void run(shop.restore),
  };
}
