import AsyncStorage from '@react-native-async-storage/async-storage';

afterEach(() => AsyncStorage.clear());
