import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import type {Shutter} from '../../capture/shutter';

/** Another tab would stop the camera, and lose the shot that is under way. */
export function useDockLock(shutter: Shutter): void {
  const navigation = useNavigation();
  const shooting = useStore(shutter.store, ({phase}) => phase === 'shooting');
  useEffect(() => {
    const pointerEvents = shooting ? 'none' : 'auto';
    navigation.setOptions({tabBarStyle: {pointerEvents}});
    return () => navigation.setOptions({tabBarStyle: undefined});
  }, [shooting, navigation]);
}
