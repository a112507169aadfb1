//! Translates the waiting stories, newest first, apart from any request.

use std::time::Duration;

use base::{ApiResult, CommonErrorCode, Database, Lease, Services};
use market_data::Provider;

use super::{
    Failure, Settings, Story, Translator,
    queue::{self, Claim},
};
use crate::stories;

/// How soon a story that is due for another try is noticed.
const IDLE_WAIT: Duration = Duration::from_secs(15);
const FIRST_PAUSE: Duration = Duration::from_secs(2);
const LONGEST_PAUSE: Duration = Duration::from_mins(30);
const BUDGET_PAUSE: Duration = Duration::from_mins(10);
/// Korean is shorter than English, so a far longer answer is a model's rambling.
const MAX_GROWTH: usize = 3;

struct Worker {
    database: Database,
    translator: Box<dyn Translator>,
    provider: Provider,
    budget: i64,
    /// How long the service is left alone after its next failure.
    pause: Duration,
}

pub fn start(
    services: &Services,
    settings: &Settings,
    translator: Box<dyn Translator>,
    provider: Provider,
    lease: Lease,
) {
    let (database, budget) = (services.database.clone(), settings.translation_characters_per_day);
    let mut worker =
        Worker { database, translator, provider, budget: budget.into(), pause: FIRST_PAUSE };
    let mut stored = services.database.subscribe(stories::TOPIC);
    services.repeat("translate news", Duration::ZERO, async move || {
        stored.changed(IDLE_WAIT).await;
        while lease.is_held() && worker.translate_next().await? {}
        Ok(())
    });
}

impl Worker {
    /// False when nothing can be done now.
    async fn translate_next(&mut self) -> ApiResult<bool> {
        let claim = match self.claim_within_budget().await {
            Ok(Some(claim)) => claim,
            Ok(None) => return Ok(false),
            Err(error) if error.is(CommonErrorCode::RateLimited) => {
                tracing::info!("today's translation budget is spent");
                tokio::time::sleep(BUDGET_PAUSE).await;
                return Ok(false);
            }
            Err(error) => return Err(error),
        };
        let answer = self.translator.translate(&claim.id, &claim.english).await;
        match answer.and_then(|korean| checked(&claim.english, korean)) {
            Ok(korean) => {
                self.pause = FIRST_PAUSE;
                let (provider, id) = (self.provider, &claim.id);
                self.database
                    .run(async |connection| {
                        queue::complete(connection, provider, id, &korean).await
                    })
                    .await?;
            }
            Err(Failure::Story(cause)) if self.translator.is_metered() => {
                tracing::info!(cause, "a story stays in English");
            }
            Err(Failure::Story(_)) => {}
            Err(Failure::Service(cause)) => {
                tracing::warn!(cause, "the translation service failed");
                let unspent = -claim.characters();
                self.database
                    .run(async |connection| queue::spend(connection, unspent, self.budget).await)
                    .await?;
                tokio::time::sleep(self.pause).await;
                self.pause = LONGEST_PAUSE.min(self.pause * 2);
            }
        }
        Ok(true)
    }

    /// Over the budget it fails, which takes the claim back.
    async fn claim_within_budget(&self) -> ApiResult<Option<Claim>> {
        let claimed = self.database.transaction(async |connection| {
            let claim = queue::claim(connection, self.provider, self.translator.name()).await?;
            if let Some(claim) = claim.as_ref().filter(|_| self.translator.is_metered())
                && !queue::spend(connection, claim.characters(), self.budget).await?
            {
                return Err(CommonErrorCode::RateLimited.into());
            }
            Ok(claim)
        });
        claimed.await
    }
}

fn checked(english: &Story, korean: Story) -> Result<Story, Failure> {
    let text = |english: &str, korean: &str| {
        let korean = korean.trim().replace(char::is_control, " ");
        let has_hangul = korean.contains(|letter| ('가'..='힣').contains(&letter));
        let fits = korean.chars().count() <= MAX_GROWTH * english.chars().count();
        match english {
            "" => Ok(String::new()),
            _ if has_hangul && fits => Ok(korean),
            _ => Err(Failure::Story("the answer is not the story in Korean")),
        }
    };
    let title = text(&english.title, &korean.title)?;
    Ok(Story { title, summary: text(&english.summary, &korean.summary)? })
}
