//! Signals between instances, over one LISTEN connection each.
//!
//! All topics share the channel `seohak`, as `topic:payload`, so a trigger can send one too.

use std::{sync::Arc, time::Duration};

use anyhow::bail;
use diesel::{QueryResult, sql_types::Text};
use diesel_async::RunQueryDsl;
use futures_util::{StreamExt, stream};
use tokio::{
    sync::broadcast,
    time::{sleep, timeout},
};
use tokio_postgres::AsyncMessage;

use super::{Connection, DEADLINE, connector::Connector};

const BACKLOG: usize = 4096;
const RECONNECT_PAUSE: Duration = Duration::from_millis(500);

#[derive(Debug, Clone)]
pub enum Signal {
    Notice(Arc<str>),
    /// Notices may have been lost: read the current state from the database again.
    Missed,
}

/// Tells every instance, this one too, once the transaction commits. Keep `payload` under 7,900
/// bytes.
pub async fn notify(connection: &mut Connection, topic: &str, payload: &str) -> QueryResult<()> {
    let query = diesel::sql_query("SELECT pg_notify('seohak', $1)");
    query.bind::<Text, _>(format!("{topic}:{payload}")).execute(connection).await.map(drop)
}

pub struct Subscription {
    topic: &'static str,
    signals: broadcast::Receiver<Signal>,
    _open: Listener,
}

impl Subscription {
    /// Waits for the topic's next signal. Cancelling the wait loses nothing.
    pub async fn next(&mut self) -> Signal {
        while let Ok(Signal::Notice(notice)) = self.signals.recv().await {
            match notice.split_once(':') {
                Some((topic, payload)) if topic == self.topic => {
                    return Signal::Notice(payload.into());
                }
                _ => {}
            }
        }
        Signal::Missed
    }

    /// For a job that then reads the current state, which answers every signal so far. It returns
    /// after `longest` without one.
    pub async fn changed(&mut self, longest: Duration) {
        if timeout(longest, self.next()).await.is_ok() {
            self.signals = self.signals.resubscribe();
        }
    }
}

#[derive(Clone)]
pub struct Listener(broadcast::Sender<Signal>);

impl Default for Listener {
    fn default() -> Self {
        Self(broadcast::Sender::new(BACKLOG))
    }
}

impl Listener {
    pub fn subscribe(&self, topic: &'static str) -> Subscription {
        Subscription { topic, signals: self.0.subscribe(), _open: self.clone() }
    }

    pub async fn run(&self, connector: &Connector) {
        loop {
            if let Err(error) = self.listen_until_cut(connector).await {
                tracing::warn!(%error, "the listening connection is down");
            }
            sleep(RECONNECT_PAUSE).await;
        }
    }

    async fn listen_until_cut(&self, connector: &Connector) -> anyhow::Result<()> {
        let (client, mut link) = timeout(DEADLINE, connector.connect()).await??;
        let forward = async {
            let mut messages = stream::poll_fn(|context| link.poll_message(context));
            while let Some(message) = messages.next().await {
                if let AsyncMessage::Notification(notification) = message? {
                    self.send(Signal::Notice(notification.payload().into()));
                }
            }
            bail!("the database closed the connection")
        };
        // Repeating LISTEN is harmless, and finds a connection that died without a word.
        let listen = async || timeout(DEADLINE, client.batch_execute("LISTEN seohak")).await;
        let watch = async {
            listen().await??;
            self.send(Signal::Missed);
            loop {
                sleep(DEADLINE).await;
                listen().await??;
            }
        };
        tokio::select! { cut = forward => cut, cut = watch => cut }
    }

    fn send(&self, signal: Signal) {
        // An error only means that nobody subscribes.
        let _ = self.0.send(signal);
    }
}
