export const OAUTH_CLIENT_ID = 'brimful-app';

/** The scheme is registered in android/app/build.gradle and ios/Brimful/Info.plist. */
export const OAUTH_REDIRECT_URL = 'com.brimful.app:/signed-in';

export const OAUTH_SCOPES = ['stock'];
