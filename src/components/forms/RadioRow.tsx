import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

interface Props {
  title: string;
  subtitle?: string;
  checked: boolean;
  onPress: () => void;
}

export function RadioRow({ checked, ...row }: Props) {
  const mark = checked ? (
    <Icon name="radiobox-marked" color="mine" />
  ) : (
    <Icon name="radiobox-blank" color="outline" />
  );
  return <ListRow role="radio" aria-checked={checked} trailing={mark} {...row} />;
}
