import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serializeCsv } from '../../../../domain/results/csv';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Chips';
import { Header } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { Panel } from '../../../components/Panel';
import { Screen } from '../../../components/Screen';
import { space } from '../../../components/theme';
import { useFormat } from '../../../components/useFormat';
import type { CardKind, CardSize } from '../../../types/results';
import { CardCapture, type CaptureState } from './CardCapture';
import { CardPreview } from './CardPreview';
import { buildFileName, formatCardText } from './cardText';
import type { ShareSource } from './shareSource';
import { useShareActions } from './useShareActions';

const CARD_SIZES: CardSize[] = ['post', 'story'];

interface Props {
  source: ShareSource;
  subtitle: string;
  /** A settings row that changes the cards' content. */
  optionRow?: ReactNode;
  /** Rendered below the share actions. */
  children?: ReactNode;
}

/** The share screen of both group and personal scorecards. */
export function ShareView({ source, subtitle, optionRow, children }: Props) {
  const { t } = useTranslation(['results', 'common', 'navigation']);
  const actions = useShareActions();
  const decimalMark = useFormat().mean(0).includes(',') ? ',' : '.';
  const [kind, setKind] = useState<CardKind>('topTen');
  const [size, setSize] = useState<CardSize>('post');
  const [lastCapture, setLastCapture] = useState<{ key: string; state: CaptureState }>();

  const card = source.buildCard(kind);
  const cardText = formatCardText(card);
  // Any content change invalidates the capture, so an image with disabled names is never shared.
  const captureKey = [kind, size, cardText].join('\n');
  const capture: CaptureState =
    lastCapture?.key === captureKey ? lastCapture.state : { status: 'pending' };

  function shareImage() {
    if (capture.status !== 'ready') return;
    actions.shareImage(capture.uri, `${buildFileName(card, kind, size)}.png`);
  }

  function copyText() {
    actions.copyText(`${cardText}\n\n${t('navigation:appName')} · ${t('card.unofficial')}`);
  }

  function exportCsv() {
    const csv = serializeCsv(source.buildCsvRows(), decimalMark);
    actions.shareCsv(csv, `${buildFileName(card)}.csv`);
  }

  return (
    <Screen
      padded={false}
      header={<Header title={t('common:share')} subtitle={subtitle} />}
      footer={
        <Button
          label={t('share.image')}
          icon="share-variant"
          variant={card.accent === 'room' ? 'room' : 'primary'}
          disabled={capture.status !== 'ready'}
          onPress={shareImage}
        />
      }
    >
      <CardPreview
        capture={capture}
        size={size}
        altText={cardText}
        onRetry={() => setLastCapture(undefined)}
      >
        {capture.status === 'pending' && (
          <CardCapture
            key={captureKey}
            card={card}
            size={size}
            onComplete={state => setLastCapture({ key: captureKey, state })}
          />
        )}
      </CardPreview>
      <View style={styles.options}>
        <Chips
          label={t('share.card')}
          options={source.cardKinds.map(value => ({ value, label: t(`share.kind.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        <Chips
          label={t('share.size')}
          options={CARD_SIZES.map(value => ({ value, label: t(`share.${value}`) }))}
          value={size}
          onChange={setSize}
        />
        <Panel rows>
          {optionRow}
          <ListRow title={t('share.copy')} icon="content-copy" trailing={null} onPress={copyText} />
          <ListRow
            title={t('share.csv')}
            icon="table-arrow-right"
            trailing={null}
            onPress={exportCsv}
          />
        </Panel>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.m, paddingHorizontal: space.l, paddingTop: space.m },
});
