jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// MapLibre's native views, as plain host components that keep their props.
jest.mock('@maplibre/maplibre-react-native', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const methods = { flyTo: jest.fn() };
  const host = (name) =>
    function Host({ ref, ...props }) {
      useImperativeHandle(ref, () => methods);
      return createElement(name, { testID: props.id ?? name, ...props });
    };
  const names = ['Map', 'Camera', 'GeoJSONSource', 'Layer'];
  return {
    methods,
    ...Object.fromEntries(names.map((name) => [name, host(name)])),
  };
});
