import type { Feature } from '../../navigation';
import { MergeScreen } from './MergeScreen';
import { NicknameScreen } from './NicknameScreen';
import { SessionKeeper } from './SessionKeeper';
import { SignedOutNotice } from './SignedOutNotice';
import { SignInScreen } from './SignInScreen';

export const signIn: Feature = {
  screens: {
    SignIn: { path: 'sign-in', component: SignInScreen },
    Nickname: { path: 'settings/nickname', component: NicknameScreen },
    MergeGuestData: { path: 'settings/merge', component: MergeScreen },
  },
  Background: SessionKeeper,
  sections: { tabNotice: SignedOutNotice },
};
