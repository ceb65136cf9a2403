package appstore

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

// The certificates have expired by now, and were valid at signedAt.
var (
	notBefore = time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC)
	notAfter  = notBefore.AddDate(1, 0, 0)
	signedAt  = notBefore.AddDate(0, 6, 0)
)

type signer struct {
	certificate *x509.Certificate
	key         *ecdsa.PrivateKey
}

type chain struct {
	leaf, intermediate, root signer
}

// issueCertificate returns a self-signed certificate if issuer is nil. A nil oid adds no extension.
func issueCertificate(t *testing.T, issuer *signer, name string, oid asn1.ObjectIdentifier) signer {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: name},
		NotBefore:             notBefore,
		NotAfter:              notAfter,
		BasicConstraintsValid: true,
		IsCA:                  name != "leaf",
	}
	if oid != nil {
		template.ExtraExtensions = []pkix.Extension{{Id: oid, Value: asn1.NullBytes}}
	}
	if issuer == nil {
		issuer = &signer{certificate: template, key: key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.certificate, &key.PublicKey, issuer.key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return signer{certificate: certificate, key: key}
}

func issueChain(t *testing.T, root signer, intermediateOID, leafOID asn1.ObjectIdentifier) chain {
	t.Helper()
	intermediate := issueCertificate(t, &root, "intermediate", intermediateOID)
	return chain{root: root, intermediate: intermediate, leaf: issueCertificate(t, &intermediate, "leaf", leafOID)}
}

func issueValidChain(t *testing.T) chain {
	t.Helper()
	return issueChain(t, issueCertificate(t, nil, "root", nil), intermediateExtensionOID, leafExtensionOID)
}

// newToken sets x5c. encoding/json writes each []byte as standard base64, as the header requires.
func (c chain) newToken(method jwt.SigningMethod, payload jwt.MapClaims) *jwt.Token {
	token := jwt.NewWithClaims(method, payload)
	token.Header["x5c"] = [][]byte{c.leaf.certificate.Raw, c.intermediate.certificate.Raw, c.root.certificate.Raw}
	return token
}

func (c chain) signPayload(t *testing.T, payload jwt.MapClaims) string {
	t.Helper()
	return signToken(t, c.newToken(jwt.SigningMethodES256, payload), c.leaf.key)
}

func signToken(t *testing.T, token *jwt.Token, key any) string {
	t.Helper()
	receipt, err := token.SignedString(key)
	require.NoError(t, err)
	return receipt
}
