import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { ListCard } from '@/components/shared/ListCard';
import { FORMAT_NAMES } from '@/core/sheets/layout';
import { space } from '@/theme/spacing';
import { sheetFormatSchema, type Paper, type SheetFormat } from '@/types/sheet.types';
import { SheetPreview } from './SheetPreview';

const DESCRIPTIONS: Record<SheetFormat, { detail: string; accent: string }> = {
  app_1in: { detail: 'One aim on a grid', accent: 'Groups to 200 yd' },
  app_5spot: { detail: 'Five numbered bulls', accent: 'Comparing loads' },
  app_sightin: { detail: 'Grid and click table', accent: 'Zeroing a scope' },
  app_diamond: { detail: 'Bold 7 in aim', accent: '200 yd and beyond' },
};

interface Props {
  value: SheetFormat;
  paper: Paper;
  onChange: (format: SheetFormat) => void;
}

export function FormatPicker({ value, paper, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Format" style={styles.list}>
      {sheetFormatSchema.options.map((format) => (
        <ListCard
          key={format}
          role="radio"
          checked={format === value}
          onPress={() => onChange(format)}
          title={FORMAT_NAMES[format]}
          {...DESCRIPTIONS[format]}
          leading={
            <View style={styles.thumbnail}>
              <SheetPreview format={format} paper={paper} thumbnail />
            </View>
          }
          trailing={
            <Icon
              name={format === value ? 'radio-button-checked' : 'radio-button-unchecked'}
              tone={format === value ? 'accent' : 'muted'}
            />
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.m }, thumbnail: { width: 64 } });
