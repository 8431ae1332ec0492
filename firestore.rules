rules_version = '2';

// Only the functions write, through the Admin SDK. A request that no rule allows is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      allow get: if request.auth != null && request.auth.uid == uid;
    }
  }
}
