rules_version = '2';

// Only a document's owner writes it. Roles, counters, results and shared documents are written by Cloud
// Functions. Whatever is not matched (media, alertRequests, rateLimits, accountTombstones) is server-only.
// The numeric limits repeat domain/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // An ID token stays valid for up to an hour after its account is deleted, so every create requires the
    // user document, or a membership, which is deleted before it.
    function isExistingUser(userId) {
      return isUser(userId) && exists(/databases/$(database)/documents/users/$(userId));
    }

    function getOwnUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function getOwnProfile() {
      return get(/databases/$(database)/documents/profiles/$(request.auth.uid)).data;
    }

    function getOwnMembership(teamId) {
      let path = /databases/$(database)/documents/memberships/$(teamId + '_' + request.auth.uid);
      return exists(path) ? get(path).data : { 'status': null };
    }

    // A revoked claim stays in a token for up to an hour, so the user document must agree.
    function isOperator() {
      return isSignedIn() && request.auth.token.get('is_operator', false) == true && getOwnUser().isOperator;
    }

    function isMember(teamId) {
      return isSignedIn() && getOwnMembership(teamId).status == 'approved';
    }

    function isStaff(teamId) {
      return isMember(teamId) && getOwnMembership(teamId).role != 'player';
    }

    // Values

    function hasExactFields(fields, names) {
      return fields.keys().hasAll(names) && fields.keys().hasOnly(names);
    }

    function changesOnly(names) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(names);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,64}');
    }

    function isIdOrNull(value) {
      return value == null || isId(value);
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    // Rules have no loops; no list of media keys holds more than five.
    function isMediaKeyList(keys, maxSize) {
      return isList(keys, maxSize)
        && (keys.size() < 1 || isId(keys[0]))
        && (keys.size() < 2 || isId(keys[1]))
        && (keys.size() < 3 || isId(keys[2]))
        && (keys.size() < 4 || isId(keys[3]))
        && (keys.size() < 5 || isId(keys[4]));
    }

    // Accounts

    match /users/{userId} {
      function hasValidSettings(user) {
        return user.language in ['ko', 'en'] && isList(user.blockedUserIds, 500);
      }

      function isValidNewUser(user) {
        return hasExactFields(user, ['email', 'language', 'consent', 'blockedUserIds', 'isOperator',
            'suspendedAt', 'createdAt'])
          && user.email == request.auth.token.email
          && hasExactFields(user.consent, ['version', 'isAtLeast14'])
          && isText(user.consent.version, 1, 20)
          && user.consent.isAtLeast14 == true
          && user.isOperator == false
          && user.suspendedAt == null
          && user.createdAt == request.time
          && hasValidSettings(user);
      }

      allow read: if isUser(userId) || isOperator();
      allow create: if isUser(userId)
        && !exists(/databases/$(database)/documents/accountTombstones/$(userId))
        && isValidNewUser(request.resource.data);
      allow update: if isUser(userId)
        && changesOnly(['language', 'blockedUserIds'])
        && hasValidSettings(request.resource.data);
    }

    match /profiles/{userId} {
      function isValidProfile(profile) {
        return hasExactFields(profile, ['displayName', 'searchName', 'position', 'hand', 'jersey', 'photoKey'])
          && isText(profile.displayName, 1, 30)
          && isText(profile.searchName, 1, 60)
          && profile.position in ['F', 'D', 'G', null]
          && profile.hand in ['L', 'R', null]
          && (profile.jersey == null || isInteger(profile.jersey, 0, 99))
          && isIdOrNull(profile.photoKey);
      }

      allow read: if isSignedIn();
      allow create, update: if isExistingUser(userId) && isValidProfile(request.resource.data);

      match /private/measurements {
        function areValidMeasurements(measurements) {
          return hasExactFields(measurements, ['heightCm', 'weightKg'])
            && (measurements.heightCm == null || isInteger(measurements.heightCm, 100, 230))
            && (measurements.weightKg == null || isInteger(measurements.weightKg, 30, 200));
        }

        allow get: if isUser(userId);
        allow create, update: if isExistingUser(userId) && areValidMeasurements(request.resource.data);
      }
    }

    // Teams, leagues and tables

    match /teams/{teamId} { allow read: if isSignedIn(); }
    match /leagues/{leagueId} { allow read: if isSignedIn(); }
    match /seasons/{seasonId} { allow read: if isSignedIn(); }
    match /standings/{seasonId} { allow read: if isSignedIn(); }
    match /leaderboards/{seasonId} { allow read: if isSignedIn(); }
    match /boxScores/{gameId} { allow read: if isSignedIn(); }
    match /playerSeasonStats/{statsId} { allow read: if isSignedIn(); }
    match /searchIndex/{shardId} { allow read: if isSignedIn(); }

    match /memberships/{membershipId} {
      // Checked by id, so that a user can listen to a membership that does not exist yet.
      allow get: if isUser(membershipId.split('_')[1]);
      allow read: if isSignedIn()
        && (resource.data.status == 'approved' || isUser(resource.data.userId) || isStaff(resource.data.teamId));
    }

    // Games

    match /games/{gameId} {
      function getGame() {
        return get(/databases/$(database)/documents/games/$(gameId)).data;
      }

      function isGameStaff() {
        return isSignedIn() && (isStaff(getGame().homeTeamId) || isStaff(getGame().awayTeamId));
      }

      function canSubmitAs(userId) {
        return isUser(userId) && isGameStaff() && getGame().status in ['scheduled', 'returned'];
      }

      allow read: if isSignedIn();

      match /history/{entryId} { allow read: if isSignedIn(); }

      // submitGameSheet validates the list items and the hockey rules before a sheet counts.
      match /sheets/{sheetId} {
        function isValidSheet(sheet) {
          return hasExactFields(sheet, ['photoKeys', 'lineup', 'goalieLines', 'decidedIn',
              'shootoutWinnerTeamId', 'isGoallessConfirmed', 'submittedBy', 'submittedAt'])
            && isMediaKeyList(sheet.photoKeys, 4)
            && sheet.photoKeys.size() >= 1
            && isList(sheet.lineup, 60)
            && isList(sheet.goalieLines, 10)
            && sheet.decidedIn in ['reg', 'ot', 'so']
            && isIdOrNull(sheet.shootoutWinnerTeamId)
            && sheet.isGoallessConfirmed is bool
            && sheet.submittedAt == request.time;
        }

        allow read: if isGameStaff() || isOperator();
        allow create: if canSubmitAs(request.resource.data.submittedBy) && isValidSheet(request.resource.data);
      }

      match /events/{eventId} {
        function isValidGoal(event) {
          return event.type == 'goal'
            && hasExactFields(event, ['type', 'sheetId', 'submittedBy', 'rowIndex', 'teamId', 'period', 'timeSec',
              'scorerId', 'assist1Id', 'assist2Id'])
            && isIdOrNull(event.scorerId)
            && isIdOrNull(event.assist1Id)
            && isIdOrNull(event.assist2Id);
        }

        function isValidPenalty(event) {
          return event.type == 'penalty'
            && hasExactFields(event, ['type', 'sheetId', 'submittedBy', 'rowIndex', 'teamId', 'period', 'timeSec',
              'playerId', 'infraction', 'minutes'])
            && isIdOrNull(event.playerId)
            && isText(event.infraction, 1, 60)
            && event.minutes in [2, 4, 5, 10, 20];
        }

        function isValidEvent(event) {
          return (isValidGoal(event) || isValidPenalty(event))
            && isInteger(event.rowIndex, 0, 59)
            && event.teamId in getGame().teamIds
            && isInteger(event.period, 1, 4)
            && isInteger(event.timeSec, 0, 3600);
        }

        // Events are created only in the batch that creates their sheet, so a sheet is immutable.
        function isCreatedWithSheet(event) {
          let sheetPath = /databases/$(database)/documents/games/$(gameId)/sheets/$(event.sheetId);
          return isId(event.sheetId) && !exists(sheetPath) && existsAfter(sheetPath);
        }

        function isPublished(event) {
          return getGame().status == 'final' && event.sheetId == getGame().sheetId;
        }

        allow read: if isSignedIn() && (isPublished(resource.data) || isGameStaff() || isOperator());
        allow create: if canSubmitAs(request.resource.data.submittedBy)
          && isValidEvent(request.resource.data)
          && isCreatedWithSheet(request.resource.data);
      }

      match /attendance/{attendanceId} {
        function isValidAttendance(attendance) {
          return hasExactFields(attendance, ['teamId', 'userId', 'answer', 'position', 'gameStartsAt', 'updatedAt'])
            && attendanceId == attendance.teamId + '_' + attendance.userId
            && attendance.teamId in getGame().teamIds
            && attendance.answer in ['going', 'maybe', 'not_going']
            && attendance.position == getOwnMembership(attendance.teamId).position
            && attendance.gameStartsAt == getGame().startsAt
            && attendance.updatedAt == request.time;
        }

        allow get: if isMember(attendanceId.split('_')[0]);
        allow list: if isMember(resource.data.teamId);
        allow create, update: if isUser(request.resource.data.userId)
          && isMember(request.resource.data.teamId)
          && getGame().status == 'scheduled'
          && isValidAttendance(request.resource.data);
      }
    }

    // Boards

    function canWriteText() {
      return getOwnUser().suspendedAt == null;
    }

    function isOwnNewText(text) {
      return isExistingUser(text.authorId)
        && canWriteText()
        && text.author == { 'displayName': getOwnProfile().displayName, 'photoKey': getOwnProfile().photoKey }
        && text.createdAt == request.time
        && text.editedAt == null;
    }

    function canReadPost(post) {
      return isSignedIn()
        && post.deleted == false
        && (post.board in ['global', 'market'] || isMember(post.teamId) || isOperator());
    }

    function getPost(postId) {
      return get(/databases/$(database)/documents/posts/$(postId)).data;
    }

    match /posts/{postId} {
      function hasValidSaleFields(post) {
        return post.board == 'market'
          ? post.category in ['stick', 'skates', 'protective', 'other']
            && isInteger(post.priceKrw, 0, 100000000)
            && post.saleStatus in ['selling', 'reserved', 'sold']
          : post.category == null && post.priceKrw == null && post.saleStatus == null;
      }

      function hasValidContent(post) {
        return isText(post.title, 1, 100)
          && isText(post.body, 1, 10000)
          && isMediaKeyList(post.photoKeys, 5)
          && isIdOrNull(post.thumbnailKey)
          && hasValidSaleFields(post);
      }

      function canPostOnBoard(post) {
        return post.board == 'team'
          ? isId(post.teamId) && isMember(post.teamId)
          : post.board in ['global', 'market'] && post.teamId == null;
      }

      function canPinNotice(post) {
        return post.board == 'team' ? isStaff(post.teamId) : post.board == 'global' && isOperator();
      }

      function isValidNewPost(post) {
        return hasExactFields(post, ['board', 'teamId', 'authorId', 'author', 'title', 'body', 'photoKeys',
            'thumbnailKey', 'category', 'priceKrw', 'saleStatus', 'isNotice', 'likeCount', 'commentCount',
            'deleted', 'createdAt', 'editedAt'])
          && isOwnNewText(post)
          && canPostOnBoard(post)
          && hasValidContent(post)
          && (post.isNotice == false || (post.isNotice == true && canPinNotice(post)))
          && post.likeCount == 0
          && post.commentCount == 0
          && post.deleted == false;
      }

      function isContentEdit(post) {
        return changesOnly(['title', 'body', 'photoKeys', 'thumbnailKey', 'category', 'priceKrw', 'saleStatus',
            'editedAt'])
          && post.editedAt == request.time
          && canWriteText()
          && canPostOnBoard(post)
          && hasValidContent(post);
      }

      function isSaleStatusChange(post) {
        return changesOnly(['saleStatus']) && hasValidSaleFields(post);
      }

      function isSoftDeletion(post) {
        return changesOnly(['deleted']) && post.deleted == true;
      }

      function isValidNewComment(comment, extraFieldNames) {
        return hasExactFields(comment, ['authorId', 'author', 'body', 'createdAt', 'editedAt'].concat(extraFieldNames))
          && isOwnNewText(comment)
          && isText(comment.body, 1, 2000);
      }

      function isOwnCommentEdit() {
        return isUser(resource.data.authorId)
          && canWriteText()
          && changesOnly(['body', 'editedAt'])
          && isText(request.resource.data.body, 1, 2000)
          && request.resource.data.editedAt == request.time;
      }

      function canReadParentPost() {
        return isSignedIn() && canReadPost(getPost(postId));
      }

      // A missing post is readable, so that a retried write can check whether its first attempt committed.
      allow get: if isSignedIn() && resource == null;
      allow read: if canReadPost(resource.data);
      allow create: if isId(postId) && isValidNewPost(request.resource.data);
      allow update: if isUser(resource.data.authorId)
        && resource.data.deleted == false
        && (isSoftDeletion(request.resource.data)
          || isSaleStatusChange(request.resource.data)
          || isContentEdit(request.resource.data));

      match /comments/{commentId} {
        allow read: if canReadParentPost();
        allow create: if isId(commentId) && canReadParentPost() && isValidNewComment(request.resource.data, []);
        allow update: if canReadParentPost() && isOwnCommentEdit();
        allow delete: if isUser(resource.data.authorId);
      }

      match /privateComments/{commentId} {
        function isSellerAndBuyer(readerIds) {
          return readerIds is list
            && readerIds.size() == 2
            && isId(readerIds[0])
            && readerIds[0] == getPost(postId).authorId
            && isId(readerIds[1])
            && readerIds[1] != readerIds[0]
            && request.auth.uid in readerIds;
        }

        allow get: if canReadParentPost() && resource == null;
        allow read: if canReadParentPost() && request.auth.uid in resource.data.readerIds;
        allow create: if isId(commentId)
          && canReadParentPost()
          && getPost(postId).board == 'market'
          && isValidNewComment(request.resource.data, ['readerIds'])
          && isSellerAndBuyer(request.resource.data.readerIds);
        allow update: if canReadParentPost() && isOwnCommentEdit();
        allow delete: if isUser(resource.data.authorId);
      }

      match /likes/{userId} {
        allow read: if canReadParentPost();
        allow create: if isExistingUser(userId)
          && canReadParentPost()
          && request.resource.data == { 'userId': userId, 'createdAt': request.time };
        allow delete: if isUser(userId);
      }
    }

    match /reports/{reportId} {
      function isValidReport(report) {
        return hasExactFields(report, ['reporterId', 'postId', 'commentId', 'reason', 'detail', 'status', 'createdAt'])
          && isId(report.postId)
          && canReadPost(getPost(report.postId))
          && isIdOrNull(report.commentId)
          && report.reason in ['spam', 'abuse', 'fraud', 'inappropriate', 'other']
          && isText(report.detail, 0, 500)
          && report.status == 'open'
          && report.createdAt == request.time;
      }

      allow get: if isSignedIn() && resource == null;
      allow read: if isUser(resource.data.reporterId) || isOperator();
      allow create: if isId(reportId)
        && isExistingUser(request.resource.data.reporterId)
        && isValidReport(request.resource.data);
    }

    // Alerts and inquiries

    match /alerts/{alertId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId) && changesOnly(['read']) && request.resource.data.read is bool;
    }

    match /alertPrefs/{userId} {
      function areValidPrefs(prefs) {
        return prefs.keys().hasOnly(['new_game', 'game_changed', 'game_result', 'join_request', 'join_decision',
            'role_change', 'sheet_returned', 'sheet_submitted', 'new_comment', 'inquiry_reply'])
          && prefs.values().hasOnly([true, false]);
      }

      allow get: if isUser(userId);
      allow create, update: if isExistingUser(userId) && areValidPrefs(request.resource.data);
    }

    match /deviceTokens/{tokenId} {
      allow read, delete: if isUser(resource.data.userId);
    }

    match /inquiries/{inquiryId} {
      function isValidInquiry(inquiry) {
        return hasExactFields(inquiry, ['userId', 'category', 'body', 'reply', 'status', 'createdAt', 'answeredAt'])
          && inquiry.category in ['feedback', 'bug', 'feature']
          && isText(inquiry.body, 1, 5000)
          && inquiry.reply == null
          && inquiry.status == 'open'
          && inquiry.createdAt == request.time
          && inquiry.answeredAt == null;
      }

      allow get: if isSignedIn() && resource == null;
      allow read: if isUser(resource.data.userId) || isOperator();
      allow create: if isId(inquiryId)
        && isExistingUser(request.resource.data.userId)
        && isValidInquiry(request.resource.data);
    }
  }
}
