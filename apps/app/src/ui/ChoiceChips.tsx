import { Chip } from './Chip';
import { type ChoiceProps, describeChoice } from './choice';
import { Field } from './Field';
import { Row } from './Stack';

export function ChoiceChips<Value>(props: ChoiceProps<Value>) {
  const { groupRole, role, isChosen, choose } = describeChoice(props);
  return (
    <Field {...props}>
      <Row wrap gap="none" role={groupRole} aria-label={props.label} style={{ columnGap: 6 }}>
        {props.options.map(({ value, label, icon }) => (
          <Chip
            key={String(value)}
            role={role}
            label={label}
            icon={icon}
            selected={isChosen(value)}
            onPress={() => choose(value)}
          />
        ))}
      </Row>
    </Field>
  );
}
