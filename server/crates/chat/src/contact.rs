use accounts::Operator;
use actix_web::{
    get,
    web::{Data, Json},
};
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Serialize, ToSchema)]
struct ChatContact {
    #[schema(required)]
    contact: Option<String>,
}

/// How users reach the moderators.
#[utoipa::path(tag = "chat", responses((status = OK, body = ChatContact)))]
#[get("/chat/contact")]
pub async fn get_chat_contact(operator: Data<Operator>) -> Json<ChatContact> {
    Json(ChatContact { contact: operator.email().map(str::to_owned) })
}
