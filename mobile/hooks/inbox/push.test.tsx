import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { navigationRef } from '@/hooks/navigation';
import { WorkspaceContext } from '@/hooks/workspace';
import { markRead } from '@/services/push/read-marks';
import { createScriptedGateway } from '@/services/push/scripted-gateway';
import { usePushNotices } from './push';

jest.mock('@/services/push/device-gateway', () => ({}));
jest.mock('@/services/push/read-marks', () => ({ markRead: jest.fn() }));

const Stack = createNativeStackNavigator();
const Home = () => null;
const Post = ({ route }) => <Text>{route.params.id}</Text>;

test('a tap from before the screens exist opens its target and marks it read', async () => {
  const push = { id: 'n1', userId: 'sato', targetType: 'post', targetId: 'the post', text: '' };
  const createGateway = () => createScriptedGateway([[push, 'tapped']]);
  const workspace = {};
  function Screens({ ready }) {
    usePushNotices(createGateway);
    return (
      ready && (
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={Home} />
            <Stack.Screen name="Post" component={Post} />
          </Stack.Navigator>
        </NavigationContainer>
      )
    );
  }
  const app = (ready) => (
    <WorkspaceContext value={workspace}>
      <Screens ready={ready} />
    </WorkspaceContext>
  );

  await render(app(false));
  await waitFor(() => expect(markRead).toHaveBeenCalledWith(workspace, 'n1'));
  await screen.rerender(app(true));
  expect(await screen.findByText('the post')).toBeOnTheScreen();
});
