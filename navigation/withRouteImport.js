import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStoredData } from '../contexts/StoredDataContext';

/**
 * Gives `ScreenComponent` the `importRecord` named by `route.params.importId`. If that import is
 * deleted while the screen is in the stack, the screen closes when the user comes back to it.
 */
export function withRouteImport(ScreenComponent) {
  return function RouteImportScreen({ navigation, route }) {
    const { imports } = useStoredData();
    const isFocused = useIsFocused();
    const importRecord = imports.find(({ id }) => id === route.params.importId);
    const shouldClose = isFocused && !importRecord;

    useEffect(() => {
      if (shouldClose) navigation.goBack();
    }, [navigation, shouldClose]);

    if (!importRecord) return null;
    return <ScreenComponent importRecord={importRecord} navigation={navigation} route={route} />;
  };
}
