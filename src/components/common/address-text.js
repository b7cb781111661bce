import { Text } from './text.js';

/** A whole address in groups of four at equal weight, so that a look-alike cannot hide. */
export function AddressText({ address, ...props }) {
  return (
    <Text variant="row" {...props}>
      {address.match(/.{1,4}/g).join(' ')}
    </Text>
  );
}
