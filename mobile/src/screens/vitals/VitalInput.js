import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, Field, Input, Row, Text } from '../../components';
import { fontFamilies } from '../../constants/fonts';
import { POINT_TONES, VITAL_PARAMETERS } from '../../constants/vitals';
import { formatVital } from '../../utils/vitalsText';
import { getPoints, NUMERIC_PARAMETERS } from '../../utils/warningScore';
import { parseVital } from './vitalsForm';

const FIGURE_STYLE = { fontFamily: fontFamilies.serifMedium, fontSize: 23, paddingVertical: 4 };
const MAX_FONT_SCALE = 1.3;
/** The width of one digit at MAX_FONT_SCALE. The unit and the points wrap before a value is cut off. */
const DIGIT_WIDTH = 17;

/** One numeric parameter, with its previous value and its live points. `spo2Scale` is absent for an unscored reading. */
export function VitalInput({ form, name, next, previous, spo2Scale, autoFocus }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value: text, onChange, onBlur } = field;
  const [onO2, hasUnmeasured] = useWatch({ control: form.control, name: ['onO2', 'hasUnmeasured'] });
  const { unit, decimalCount, max } = VITAL_PARAMETERS[name];
  const isScoredParameter = NUMERIC_PARAMETERS.includes(name);

  const { value, error: typedError } = parseVital(name, text);
  // While typing, a value below the minimum may be the start of a valid one.
  const isFinal = fieldState.isTouched || parseFloat(text) > max;
  const error = fieldState.error?.message ?? (isFinal ? typedError : undefined);
  const points = isScoredParameter && spo2Scale ? getPoints(name, { [name]: value, spo2Scale, onO2 }) : undefined;
  const blankText = isScoredParameter ? hasUnmeasured && t('vitals.notMeasured') : t('form.optional');
  const label = t(`vitals.field.${name}`);

  return (
    <Field
      flex={1}
      label={t(`vitals.short.${name}`)}
      note={previous?.[name] !== undefined && t('vitals.was', { value: formatVital(name, previous) })}
      error={error}
    >
      <Input
        ref={ref}
        label={label}
        value={text}
        placeholder={blankText || undefined}
        onChangeText={onChange}
        onBlur={() => text && onBlur()}
        hasError={Boolean(error)}
        autoFocus={autoFocus}
        inputMode={decimalCount ? 'decimal' : 'numeric'}
        maxLength={6}
        returnKeyType={next ? 'next' : 'done'}
        submitBehavior={next ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => next && form.setFocus(next)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={text ? { ...FIGURE_STYLE, minWidth: Math.min(text.length, 4) * DIGIT_WIDTH } : undefined}
        trailing={
          <Row
            flexShrink={1}
            flexWrap="wrap"
            justifyContent="flex-end"
            columnGap={4}
            rowGap={0}
            marginHorizontal={-5}
            paddingVertical={3}
          >
            {(text || !blankText) && <Text variant="caption">{unit}</Text>}
            {points > 0 && <Chip tone={POINT_TONES[points]} label={`+${points}`} />}
          </Row>
        }
      />
    </Field>
  );
}
