import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  Field,
  IconTile,
  ListRow,
  type Option,
  SegmentedControl,
  Text,
  TextField,
} from '../../../design-system';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { FieldSourceDialog, type FieldSourceProps } from './FieldSourceDialog';
import { type FieldSource, getColumnName } from './fieldSources';
import { IMPORT_FIELDS } from './importFields';
import { IMPORT_KINDS } from './importKinds';

const TILE_SIZE = 36;

function describeSource({ column, defaultText }: FieldSource) {
  if (column) {
    return {
      icon: Check,
      tone: 'success',
      subtitle: `From “${getColumnName(column)}”`,
    } as const;
  }
  return defaultText === undefined
    ? ({ icon: Minus, tone: 'neutral', subtitle: 'Left out' } as const)
    : ({
        icon: Pencil,
        tone: 'brand',
        subtitle: 'One value, set below',
      } as const);
}

interface DefaultValueFieldProps {
  label: string;
  options: Option<string>[] | undefined;
  value: string;
  onChange: (text: string) => void;
}

function DefaultValueField({
  options,
  onChange,
  ...props
}: DefaultValueFieldProps): ReactNode {
  return options ? (
    <Field label={props.label}>
      <SegmentedControl options={options} onChange={onChange} {...props} />
    </Field>
  ) : (
    <TextField
      onChangeText={onChange}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      returnKeyType="done"
      {...props}
    />
  );
}

export function FieldSourceRow(props: FieldSourceProps): ReactNode {
  const { kind, field, source, onChange } = props;
  const [isChoosing, setIsChoosing] = useState(false);
  const { label, defaultInput } = IMPORT_FIELDS[field];
  const { subtitle, ...tile } = describeSource(source);
  const samples = source.column?.samples.join(' · ');
  return (
    <>
      <ListRow
        title={label}
        subtitle={subtitle}
        accessibilityDetails={[samples]}
        leading={<IconTile {...tile} size={TILE_SIZE} />}
        onPress={() => setIsChoosing(true)}
      >
        {samples ? (
          <Text variant="labelMedium" color="brand" numberOfLines={1}>
            {samples}
          </Text>
        ) : null}
      </ListRow>
      {source.defaultText !== undefined && (
        <Column style={styles.defaultValue}>
          <DefaultValueField
            label={`${label} for every new ${IMPORT_KINDS[kind].rowNoun}`}
            options={defaultInput?.options}
            value={source.defaultText}
            onChange={defaultText => onChange({ defaultText })}
          />
        </Column>
      )}
      {isChoosing && (
        <FieldSourceDialog {...props} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  defaultValue: { padding: 14, paddingTop: 0 },
});
