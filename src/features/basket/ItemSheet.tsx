import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  BottomSheet,
  Button,
  Column,
  DiscardSheet,
  FormTextField,
  Row,
  type SheetProps,
  Stepper,
  Text,
} from '../../components';
import { useFormat } from '../../lib/useFormat';
import {
  type BasketLimit,
  type BasketLine,
  createLine,
  MAX_LINE_COUNT,
  MAX_LINE_QTY,
  MAX_NOTE_LENGTH,
  type OrderableItem,
} from './basket';
import { ItemCover } from './ItemCover';
import { ItemOptions } from './ItemOptions';
import { calculateLinePrice } from './pricing';

const MAXIMUMS_BY_LIMIT = { lineCount: MAX_LINE_COUNT, lineQty: MAX_LINE_QTY };

type ItemSheetProps = SheetProps & {
  item: OrderableItem;
  /** The line to edit. Without it, the sheet adds a line. */
  line?: BasketLine;
  /** Returns the exceeded limit, which keeps the sheet open. */
  onSubmit: (line: BasketLine) => BasketLimit | null;
};

/** Reads its initial values once, so each opening needs a new `key`: see `useSheetTarget`. */
export function ItemSheet({ isOpen, onClose, item, line, onSubmit }: ItemSheetProps) {
  const { t } = useTranslation(['basket', 'common']);
  const format = useFormat();
  const initialNote = line?.note ?? '';
  const { control } = useForm({ defaultValues: { note: initialNote } });
  const note = useWatch({ control, name: 'note' });
  const [qty, setQty] = useState(line?.qty ?? 1);
  const [optionNames, setOptionNames] = useState(line?.options.map(({ name }) => name) ?? []);
  const [exceededLimit, setExceededLimit] = useState<BasketLimit | null>(null);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const options = item.options.filter(option => optionNames.includes(option.name));
  const editedLine = createLine(item, { qty, options, note });

  function submitLine() {
    const limit = onSubmit(editedLine);
    setExceededLimit(limit);
    if (limit === null) {
      onClose();
    }
  }

  function requestClose() {
    if (editedLine.note === initialNote) {
      onClose();
    } else {
      setIsDiscardOpen(true);
    }
  }

  const footer = (
    <>
      {exceededLimit && (
        <Banner
          tone="error"
          message={t(`limit.${exceededLimit}`, { max: MAXIMUMS_BY_LIMIT[exceededLimit] })}
        />
      )}
      <Row gap="md" justify="center" isWrapping>
        <Stepper
          label={t('item.qty')}
          size="large"
          value={qty}
          min={1}
          max={MAX_LINE_QTY}
          onChange={setQty}
        />
        <Button
          label={line ? t('item.update') : t('common:actions.add')}
          amount={format.money(calculateLinePrice(editedLine))}
          onPress={submitLine}
          style={styles.submitButton}
        />
      </Row>
    </>
  );

  return (
    <>
      <BottomSheet
        isOpen={isOpen}
        onClose={requestClose}
        title={item.name}
        isTitleHidden
        cover={item.photoUrl ? <ItemCover item={item} onClose={requestClose} /> : undefined}
        footer={footer}
      >
        <Column gap="xs">
          <Row gap="md" align="flex-start" isWrapping>
            <Text role="heading" variant="title" style={styles.name}>
              {item.name}
            </Text>
            <Text variant="title">{format.money(item.priceMad)}</Text>
          </Row>
          {item.description ? <Text color="textSecondary">{item.description}</Text> : null}
        </Column>
        {item.options.length > 0 && (
          <ItemOptions
            options={item.options}
            selectedNames={optionNames}
            onChange={setOptionNames}
          />
        )}
        <FormTextField
          control={control}
          name="note"
          label={t('item.note')}
          placeholder={t('item.notePlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
          returnKeyType="done"
        />
      </BottomSheet>
      <DiscardSheet
        isOpen={isOpen && isDiscardOpen}
        onClose={() => setIsDiscardOpen(false)}
        onConfirm={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexBasis: '50%' },
  submitButton: { flexGrow: 1 },
});
