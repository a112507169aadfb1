base::refusals! {
    pub enum ChatErrorCode {
        MessageEmpty = (BAD_REQUEST, "message_empty", "The message is empty."),
        MessageTooLong = (BAD_REQUEST, "message_too_long", "A message holds at most 300 characters."),
        MessageUnprintable = (BAD_REQUEST, "message_unprintable", "The message holds a control character."),
        TipRoomInvitation = (BAD_REQUEST, "tip_room_invitation", "Open-chat and shortened links, messenger ids and phone numbers are not allowed."),
        MessageIdTaken = (CONFLICT, "message_id_taken", "Another message has this id."),
        PostingTooFast = (TOO_MANY_REQUESTS, "posting_too_fast", "You can send one message every 3 seconds."),
        Muted = (FORBIDDEN, "muted", "You are muted."),
        OwnMessage = (BAD_REQUEST, "own_message", "You cannot report or block yourself."),
        TooManyReports = (TOO_MANY_REQUESTS, "too_many_reports", "You have reached the daily limit of reports."),
        ReportingSuspended = (FORBIDDEN, "reporting_suspended", "Too many of your recent reports were overturned."),
        TooManyBlocks = (CONFLICT, "too_many_blocks", "Unblock someone first."),
        CannotMuteModerator = (FORBIDDEN, "cannot_mute_moderator", "A moderator cannot be muted."),
        RoomFull = (TOO_MANY_REQUESTS, "room_full", "No more sockets are taken. Try again soon."),
    }
}
