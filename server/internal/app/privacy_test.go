package app

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/insight"
)

const clientAddress = "203.0.113.77"

// dumpTables returns the text of every row of every table, by table name.
func (f *fixture) dumpTables() map[string]string {
	connection := f.database.Connect(f.t)
	rows, err := connection.Query(f.t.Context(), "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
	require.NoError(f.t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(f.t, err)

	dump := map[string]string{}
	for _, table := range tables {
		var content string
		query := "SELECT coalesce(string_agg(t::text, ' ' ORDER BY t::text), '') FROM " + pgx.Identifier{table}.Sanitize() + " t"
		require.NoError(f.t, connection.QueryRow(f.t.Context(), query).Scan(&content))
		dump[table] = content
	}
	return dump
}

// exerciseAPI sends successful and failing requests to every operation, and returns the token used.
func (i *instance) exerciseAPI() string {
	require.Equal(i.t, http.StatusCreated, i.registerFrom(clientAddress).status)
	token := i.registerSubscriber("private-purchase-id")
	expectStatus := func(expected int, received response) { require.Equal(i.t, expected, received.status) }

	expectStatus(http.StatusOK, i.postInsight(token))
	expectStatus(http.StatusOK, i.getLabel("zepbound", ""))
	expectStatus(http.StatusNotFound, i.getLabel("private-medication", ""))
	expectStatus(http.StatusNotFound, i.callAPI(http.MethodGet, "/private-path?private-query", token, ""))
	expectStatus(http.StatusUnauthorized, i.postInsight(token+"private-suffix"))
	expectStatus(http.StatusUnprocessableEntity, i.putReceipt(token, "private-receipt"))
	for _, body := range []string{
		replaceInBody("zepbound", "private-medication"),
		replaceInBody("nausea", "private-kind"),
		replaceInBody("{", `{"private-field":"private-note",`),
		insightBody + "private-trailer",
	} {
		expectStatus(http.StatusBadRequest, i.callAPI(http.MethodPost, "/insights", token, body))
	}

	i.setModel(func(context.Context, insight.Query) (string, error) { return "", errors.New("failure") })
	expectStatus(http.StatusBadGateway, i.postInsight(token))
	i.setModel(func(_ context.Context, query insight.Query) (string, error) { panic(*query.MedicationID) })
	expectStatus(http.StatusInternalServerError, i.postInsight(token))
	return token
}

func listPrivateValues(token string) []string {
	signature := token[strings.LastIndex(token, ".")+1:]
	return []string{signature, clientAddress, modelAnswer, "private-", "zepbound", "Zepbound", "nausea", "after_dose", "last_dose_mg"}
}

func TestTablesAndLogKeepNoPrivateValue(t *testing.T) {
	server := newFixture(t).startInstance(map[string]string{"TRUSTED_PROXIES": "127.0.0.1"})
	seededLabels := server.dumpTables()["labels"]

	token := server.exerciseAPI()
	require.NoError(t, server.stop())

	tables := server.dumpTables()
	assert.Equal(t, seededLabels, tables["labels"])
	delete(tables, "labels")
	require.NotEmpty(t, tables["devices"])
	require.NotEmpty(t, tables["purchases"])
	log := server.readLog()
	require.Contains(t, log, `"route":"/labels/:medicationId"`)

	for _, value := range append(listPrivateValues(token), "127.0.0.1") {
		assert.NotContains(t, log, value)
		for table, content := range tables {
			assert.NotContains(t, content, value, table)
		}
	}
	assert.NotContains(t, log, parseClaims(t, token)["sub"])
}

func TestLogKeepsNoPrivateValueDuringADatabaseOutage(t *testing.T) {
	server := startServer(t)
	token := server.registerSubscriber("private-purchase-id")
	server.database.StartOutage(t)

	server.postInsight(token)
	server.putReceipt(token, "receipt-private-purchase-id")
	require.NoError(t, server.stop())

	log := server.readLog()
	require.Contains(t, log, "database unavailable")
	for _, value := range listPrivateValues(token) {
		assert.NotContains(t, log, value)
	}
	assert.NotContains(t, log, parseClaims(t, token)["sub"])
}
