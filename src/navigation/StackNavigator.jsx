import { createNativeStackNavigator } from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();

/** Each value of `routes` is a screen component, or `{ component, options }`. */
export function StackNavigator({ routes, initialRouteName }) {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      {Object.entries(routes).map(([name, route]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={route.component ?? route}
          options={route.options}
        />
      ))}
    </Stack.Navigator>
  );
}
