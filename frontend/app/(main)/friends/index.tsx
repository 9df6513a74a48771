import {router} from 'expo-router';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import ChipButton from '@/components/common/ChipButton';
import NavigationBar from '@/components/common/NavigationBar';
import PageTitle from '@/components/common/PageTitle';
import Screen from '@/components/common/Screen';
import SearchField from '@/components/common/SearchField';
import FriendList from '@/components/friends/FriendList';
import UserSearchResults from '@/components/friends/UserSearchResults';

export default function FriendsRoute(): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <NavigationBar>
        <View className="pr-2.5">
          <ChipButton
            label="Blocked people"
            onPress={() => router.navigate('/friends/blocked')}
          />
        </View>
      </NavigationBar>
      <View className="px-5 pb-3">
        <PageTitle title="Friends" />
      </View>
      <View className="px-4">
        <SearchField
          label="Search by display name"
          query={query}
          onChangeQuery={setQuery}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
        {query.trim() === '' ? (
          <FriendList />
        ) : (
          <UserSearchResults query={query} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
