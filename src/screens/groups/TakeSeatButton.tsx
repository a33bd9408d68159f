import { Button, type Action } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';

interface Props extends Action {
  /** Says that pressing accepts the terms. It stays beside the button however the form scrolls. */
  consent: string;
  error: string | null;
  busy: boolean;
}

export function TakeSeatButton({ consent, error, ...button }: Props) {
  return (
    <>
      {error ? <Notice tone="error" message={error} /> : null}
      <Button {...button} />
      <Text variant="small" color="quiet" align="center">
        {consent}
      </Text>
    </>
  );
}
