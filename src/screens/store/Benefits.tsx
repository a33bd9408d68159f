import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';

const BENEFITS = [
  { name: 'groups', icon: 'account-group', color: 'room' },
  { name: 'ads', icon: 'advertisements-off', color: 'twelve' },
  { name: 'devices', icon: 'cellphone-link', color: 'mine' },
] as const;

export function Benefits() {
  const { t } = useTranslation('store');
  return (
    <Panel rows>
      {BENEFITS.map(({ name, icon, color }) => (
        <ListRow
          key={name}
          leading={<Icon name={icon} size={28} color={color} />}
          title={t(`benefits.${name}.title`)}
          subtitle={t(`benefits.${name}.text`)}
        />
      ))}
    </Panel>
  );
}
