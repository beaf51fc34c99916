import Text from '../Text';

/** A form's error, which a screen reader announces. It renders nothing without `message`. */
export default function FieldError({ message, ...textProps }) {
  return message ? (
    <Text role="alert" variant="caption" color="error" {...textProps}>
      {message}
    </Text>
  ) : null;
}
