import * as en from './locales/en';
import * as es from './locales/es';
import * as fr from './locales/fr';

function listPlaceholders(messages: object) {
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [
      key,
      typeof value === 'string'
        ? [...new Set(value.match(/{{\w+}}/g))]
            .filter(name => name !== '{{count}}')
            .sort()
        : listPlaceholders(value),
    ]),
  );
}

test.each([
  ['Spanish', es],
  ['French', fr],
])(
  '%s messages have the placeholders of the English ones',
  (_name, messages) => {
    expect(listPlaceholders(messages)).toEqual(listPlaceholders(en));
  },
);
