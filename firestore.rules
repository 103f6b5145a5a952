rules_version = '2';

// The app never talks to Firestore. The functions check ownership and use the Admin SDK,
// which these rules do not apply to, so every client is refused, signed in or not.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
